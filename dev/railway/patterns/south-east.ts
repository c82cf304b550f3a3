import { patternTable } from './table.ts';

/** The lines out of London, but for those through East Croydon. */
export const SOUTH_EAST = patternTable(`
  SN electrostar 10 2  VIC BAK CLJ WSW BAL .. SRS WCY .. SUO .. EPD
  SN electrostar  8 2  VIC CLJ BAL MTC .. SUO .. EPS .. DKG .. HRH
  SN electrostar 10 2  VIC BAK CLJ WSW BAL SRH .. CYP SYD .. NXG LBG
  SN electrostar  8 2  LBG .. PMR .. TUH WNW .. CYP BIK BKJ
  SN electrostar  4 2  BTN .. WRH .. BAA .. HAV CSA .. FRM .. SOU
  SN electrostar  4 2  BTN .. LWS .. SEF
  SN electrostar  4 2  PUR .. TAT
  SN turbostar    3 1  BTN LWS .. EBN .. HGS .. AFK
  SN electrostar  4 1  RDH .. TON
  TL city         8 2  SAC .. WHP KTN STP ZFD CTK BFR EPH LGJ HNH TUH STE TOO .. WIM WBO .. SUO
  TL city         8 2  LUT .. SAC WHP STP ZFD CTK BFR LBG DEP .. WWA .. DFD .. RAI
  TL city         8 2  BFR EPH DMK PMR NHD CFT CTF .. BMS .. SAY .. OTF .. SEV

  SE javelin     12 1  STP SFA EBD AFK CBW RAM .. MAR
  SE javelin      6 1  STP SFA EBD AFK FKW .. DVP .. RAM
  SE electric     8 2  CHX WAE LBG ORP SEV TON .. HGS
  SE electric     8 2  CHX WAE LBG SEV .. TON .. AFK .. DVP
  SE electric     8 2  VIC BMS LGF .. RTR .. FAV .. MAR .. RAM
  SE electric     4 1  VIC BMS SAY .. RTR CTM GLM RAI SIT FAV .. DVP
  SE electric     4 1  VIC BMS SAY OTF .. MDE .. AFK .. CBW .. RAM
  SE metro        8 2  VIC BRX HNH .. BKJ .. BMS .. ORP
  SE metro       10 2  CHX WAE LBG LAD CFB LSY .. HYS
  SE metro       10 2  CHX WAE LBG HGR .. SID .. DFD .. GRV
  SE metro       10 2  CST LBG NWX SAJ LEW .. BXH .. DFD
  SE metro       10 2  CST LBG NWX SAJ LEW HGR .. ORP .. SEV
  SE metro        3 1  SIT .. SSS
  SE metro        4 2  GRP .. BMN
  SE metro        3 1  SOO .. MDW .. PDW TON

  SW electric    10 2  WAT CLJ WOK BSK WIN SOA SOU BCU .. BMH .. WEY
  SW electric    12 2  WAT CLJ WOK .. GLD .. HAV .. PMH
  SW electric     8 1  WAT WOK .. BSK .. ESL .. FRM .. PMH
  SW electric     8 2  WAT CLJ SUR .. WOK BKO AHV .. AON
  SW turbostar    6 1  WAT CLJ WOK BSK .. SAL .. YVJ .. EXC EXD
  SW metro       10 2  WAT CLJ RMD TWI FEL SNS .. ACT .. RDG
  SW metro       10 2  WAT VXH CLJ PUT RMD TWI .. SNS .. WNR
  SW metro       10 2  WAT VXH CLJ EAD WIM .. KNG .. TWI .. RMD .. CLJ QRB VXH WAT
  SW metro        8 2  WAT VXH QRB CLJ .. BNS .. HOU FEL .. VIR .. WYB
  SW metro        8 2  WAT VXH CLJ EAD WIM .. SUR .. HMC
  SW metro        8 2  WAT VXH CLJ EAD WIM .. CSS
  SW metro        8 2  WAT VXH CLJ EAD WIM .. KNG .. SHP
  SW metro        8 1  WAT VXH CLJ EAD WIM .. EPS .. EFF .. GLD
  SW metro        8 1  WAT VXH CLJ EAD WIM SUR .. CSD .. GLD
  SW electric     4 1  WIN .. SOU .. BCU .. BMH
  SW electric     4 1  ACT .. AHV AHT
  SW sprinter     2 1  SAL .. ROM .. SOU .. ESL CFR ROM
  IL metro        2 2  RYP .. SHN

  XR metro        9 4  ABW .. CWX ZLW LST ZFD .. PAD AML EAL .. HAY HXX HAF
  XR metro        9 4  SNF .. SRA ZLW LST ZFD .. PAD
  XR metro        9 2  ABW .. CWX ZLW LST ZFD .. PAD EAL STL .. RDG
  HX airport      8 4  PAD HXX HWV
  GW electric     8 2  PAD SLO MAI TWY RDG .. DID
  GW turbostar    3 1  RDG WKM .. GLD .. RDH GTW
  GW turbostar    3 1  RDG .. BDW
  GW turbostar    3 1  RDG .. BSK
  GW sprinter     2 2  WEA .. GFD
  GW sprinter     2 1  MAI .. BNE MLW
  GW turbostar    2 1  DID .. OXF .. BAN
  CH turbostar    6 1  MYB HWY BCS BAN LMS WRW WRP DDG SOL BMO
  CH turbostar    4 2  MYB WCX .. HWY .. BIT .. OXF
  CH turbostar    4 2  MYB HOH .. AVP

  LO metro        5 4  SRA .. HHY .. GPO .. WIJ .. RMD
  LO metro        5 2  CLJ IMW WBP KPA SPB WIJ
  LO metro        5 4  HHY CNN DLJ .. SQE NXG .. NWD WCY
  LO metro        5 2  DLJ .. SQE QRP PMR DMK CLP WWR CLJ
  LO metro        4 2  GPO .. WMW .. BKG BGV
  LO metro        4 2  EUS .. BSH WFH WFJ
  LO metro        8 2  LST .. HAC .. CHI
  LO metro        8 2  LST .. SVS .. ENF
  LO metro        8 1  LST .. SVS .. TUR .. CHN
  LO metro        4 2  RMF .. UPM
  LM electric     8 2  EUS HRW BSH WFJ .. MKC .. NMP .. COV .. BHM
  LM electric     8 1  EUS MKC RUG NUN .. STA CRE

  GN electric     8 2  KGX CBG .. KLN
  GN electric     8 1  KGX FPK PBR HAT .. HIT .. CBG
  GN metro        6 2  MOG .. HHY .. FPK .. WGC
  GN metro        6 2  MOG .. HHY .. FPK .. HFN .. SVG
  LE electric    12 2  LST SRA CHM COL MNG IPS SMK DIS NRW
  LE electric    10 1  LST SRA SNF .. COL .. CLT
  LE electric    10 2  LST SRA SNF .. SOV
  LE airport     12 2  LST TOM HWN BIS SSD
  LE electric    10 1  LST TOM CHN BXB .. CBG
  LE electric     5 2  SRA LEB TOM .. HFE
  LE turbostar    3 1  IPS .. LWT
  LE turbostar    3 1  IPS .. NMK .. CBG
  LE turbostar    4 1  NRW .. ELY CMB CBG
  LE sprinter     3 1  NRW .. CMR .. SHM
  LE sprinter     3 1  NRW .. ACL GYM
  LE sprinter     3 1  NRW .. LWT
  CC electric     8 4  FST .. BKG UPM .. BSO .. SRY
  CC electric     4 2  FST .. BKG .. RNM .. GRY .. PSE
`);
