import { patternTable } from './table.ts';

const WEST_AND_WALES = `
  GW turbostar 5 1  CDF NWP FIT BRI BTH BOA TRO WSB WMN SAL ROM SOU FRM CSA FTN PMS PMH
  GW sprinter  3 1  GCR .. BPW .. BRI .. BTH .. WSB FRO .. WEY
  GW sprinter  4 1  CDF .. FIT BRI .. WSM .. TAU
  GW sprinter  4 2  EXM .. EXD .. PGN
  GW sprinter  4 1  EXD NTA .. PLY .. PNZ
  GW rural     2 1  TRU .. FAL
  GW rural     3 1  BRI .. CFN .. SVB
  GW sprinter  3 1  EXC EXD .. BNP
  AW turbostar 5 1  MAN SPT WML CRE .. SHR .. HFD .. NWP CDF
  AW sprinter  2 1  CDF .. BGN .. NTH .. SWA .. CMN .. MFH
  AW sprinter  4 1  BHI BHM WVH .. SHR .. MCN .. AYW
  AW sprinter  2 1  SHR .. WRX CTR .. HHD
  AW rural     1 1  SHR CRV .. LLO .. LLE .. SWA
  AW sprinter  3 1  CNM GCR .. NWP CDF
  AW metro     3 2  MER .. CYS CDQ CDF .. BYI
  AW metro     3 1  TRB .. CYS CDQ CDB
  AW metro     3 1  ABA .. RDR DCT .. CDF
  AW sprinter  2 1  MST .. BGN .. CDF .. EBB
  AW sprinter  2 1  SWA .. CMN .. PMD
  AW sprinter  2 1  CMN .. FGH
  AW metro     4 2  RHY .. CDQ CDF .. PEN
  AW sprinter  3 1  CDF .. BRY .. BGN
  AW rural     2 1  LLD .. LLJ .. BFF
  AW sprinter  2 1  WXC .. BID
`;

const MIDLANDS = `
  LM metro     6 2  LTV .. BHM .. UNI .. RDC
  LM turbostar 4 1  WOF .. KID .. BSW BMO .. SRL .. SAV
  LM turbostar 4 1  SBJ .. BSW BMO .. SOL .. LMS
  LM turbostar 4 1  BHM UNI BMV DTW WOF .. HFD
  LM metro     3 2  WVH .. BHM .. WSL .. RGL
  LM electric  4 1  BHM WVH .. STA CRE .. RUN LPY LIV
  LM sprinter  2 1  LMS .. COV .. NUN
  LM sprinter  2 1  BLY .. BDM
  EM turbostar 2 1  CRE .. SOT .. DBY .. NOT .. LCN
  EM turbostar 2 1  NOT .. MFT .. WRK
  EM sprinter  2 1  NOT .. SLR .. SKG
  EM turbostar 2 1  LEI .. NOT NCT LCN .. GMB
  EM sprinter  2 1  NOT .. DBY .. MAT
  EM rural     2 1  CLE .. HAB .. BAU
  EM sprinter  2 1  PBO .. SLR .. LCN .. DON
`;

const NORTH = `
  ME metro     4 4  HNX .. LVC MRF .. SOP
  ME metro     4 2  LVC MRF .. OMS
  ME metro     4 2  LVC MRF .. HBL
  ME metro     4 2  LVJ .. NBN
  ME metro     4 2  LVJ .. WKI
  ME metro     4 2  LVJ .. HOO .. CTR
  NT electric  4 1  LIV .. NLW .. MCO MAN .. MIA
  NT sprinter  4 1  LIV .. WAC .. MCO
  NT electric  4 1  LIV .. SNH .. WGN .. PRE
  NT electric  6 2  MIA MAN .. BON .. PRE .. BPN
  NT metro     3 1  MAN .. SPT .. WML .. CRE
  NT metro     3 1  MAN SPT .. MAC .. SOT
  NT sprinter  2 1  MAN SPT .. ALT .. CTR
  NT sprinter  2 1  MAN .. BDY .. NMC .. SHF
  NT sprinter  4 1  SOP .. WGW .. ATN .. MCV .. SYB
  NT sprinter  4 1  MCV .. BON .. BBN .. CLH
  NT turbostar 3 2  MCV .. RCD .. HFX .. BDI .. LDS
  NT sprinter  4 1  MAN SPT .. WBR .. BUX
  NT metro     3 2  MAN .. GLO HDF
  NT sprinter  2 1  BPS .. PRE .. BBN .. CNE
  NT sprinter  2 1  LDS SHY KEI SKI .. CNF LAN .. MCM
  NT metro     4 2  LDS .. GSY .. ILK
  NT sprinter  2 1  LDS .. WKF .. GOE .. SHF .. WRK .. LCN
  NT sprinter  2 1  LDS .. CFD .. KNO .. GOO
  NT sprinter  2 1  PRE .. OMS
  NT sprinter  2 1  MAN .. GUI .. RSH
  NT rural     2 1  MBR .. BTT .. WTB
  NT sprinter  2 1  LAN .. BIF .. WTH .. CAR
  NT sprinter  3 1  LDS SHY .. SKI .. SET .. CAR
  NT turbostar 3 2  LDS .. HGT .. YRK
  NT turbostar 3 1  LDS .. SBY .. HUL
  NT metro     4 1  LDS .. WKF .. DON
  NT sprinter  2 1  LDS .. CFD .. WKK .. BNY .. SHF
  NT sprinter  2 1  HUD .. PNS .. BNY MHS SHF
  NT sprinter  3 1  SHF MHS RMC .. DON .. GOO .. HUL
  NT sprinter  3 1  HUL .. BDT .. SCA
  NT sprinter  2 1  NCL .. HEX .. CAR
  NT sprinter  2 1  NCL .. SUN .. HPL .. MBR
  NT sprinter  2 2  BIA .. DAR .. MBR .. SLB
  NT sprinter  2 1  NCL .. CHT
  NT sprinter  2 2  NCL .. ASL
`;

const SCOTLAND = `
  SR electric  8 2  GLQ CRO FKK PMT LIN HYM EDB
  SR turbostar 5 1  GLQ STG .. PTH .. DEE .. ABD
  SR turbostar 5 1  EDB HYM INK KDY MNC PTH .. INV
  SR turbostar 3 1  EDB .. INK .. KDY .. DEE
  SR turbostar 4 1  ABD .. INV
  SR electric  4 2  EDB .. LIN .. FKG .. STG .. DBL
  SR metro     6 2  EDB .. BHG .. ADR .. HST GLQ CHC .. SIN .. HLC
  SR electric  4 1  GLC .. SHS .. EDB
  SR electric  4 2  GLC PYG .. AYR
  SR electric  4 2  GLC .. PYG .. GRK
  SR electric  4 1  GLC PYG KWN .. LAR
  SR electric  4 1  GLC PYG .. WMS
  SR electric  4 1  GLC .. MTH .. WSH .. LNK
  SR sprinter  4 2  GLC .. EKL
  SR metro     3 1  GLC .. NEI
  SR metro     3 1  GLC .. PCN
  SR metro     3 1  GLQ .. CUB
  SR electric  4 1  EDB .. NBW
  SR turbostar 3 1  EDB .. INK .. COW .. LEV
  SR metro     3 2  DMR .. YOK .. PTK .. GLC AGS .. HNC .. MTH
  SR metro     3 1  GLC PLE .. MFL CCT .. MAX PLW GLC
  SR sprinter  2 1  GLC .. KMK .. DMF .. CAR
  SR rural     4 1  GLQ DMR DBC HLU .. FTW .. MLG
  SR rural     2 1  GLQ DMR DBC HLU .. OBN
  SR rural     2 1  INV .. KYL
  SR rural     2 1  INV .. GGJ THS WCK
`;

export const REGIONS = [WEST_AND_WALES, MIDLANDS, NORTH, SCOTLAND].flatMap(patternTable);
