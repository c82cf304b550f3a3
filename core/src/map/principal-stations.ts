// The station table has no passenger counts, so these lists are model-labelled. Earlier entries are named first.

const namesByCrs = (list: string) => new Map(list.split(/,\s+/).map((entry) => [entry.slice(0, 3), entry.slice(4)]));

/** Stations that stand for their city on a map of the whole country, with a few that mark its far ends. */
export const CITIES = namesByCrs(`CHX London, BHM Birmingham, MAN Manchester, GLC Glasgow, EDB Edinburgh, CDF Cardiff,
  LDS Leeds, NCL Newcastle, BRI Bristol, LIV Liverpool, ABD Aberdeen, INV Inverness, PLY Plymouth, NRW Norwich,
  SOU Southampton, BTN Brighton, PNZ Penzance, THS Thurso, CAR Carlisle`);

/** Stations that stand for their town on a map of a region. */
export const TOWNS = namesByCrs(`SHF Sheffield, NOT Nottingham, YRK York, CBG Cambridge, EXD Exeter, HUL Hull,
  SWA Swansea, DEE Dundee, OXF Oxford, LEI Leicester, DVP Dover, HHD Holyhead, AYW Aberystwyth, FTW Fort William,
  PBO Peterborough, PRE Preston, RDG Reading, IPS Ipswich, BMH Bournemouth, PMS Portsmouth, MBR Middlesbrough,
  SHR Shrewsbury, LCN Lincoln, PTH Perth, OBN Oban, DBY Derby, COV Coventry, CTR Chester, SOT Stoke-on-Trent,
  MKC Milton Keynes, GCR Gloucester, STG Stirling, WOF Worcester, CBW Canterbury, BTH Bath`);

/** Termini, junctions, airports and the smaller towns. */
export const HUBS = `WAT KGX PAD VIC LST EUS LBG STP CLJ SRA ECR GTW CRE DON SWI DAR AFK COL BSK GLD WOK WFJ LUT SVG SSD
  CHM MIA BHI WVH SPT HUD BDI WKF WBQ WGN BON BPN LAN OXN PNR DHM SUN BWK NWP BPW CNM TAU NTA TRU SAL WIN WEY WSB DID BAN
  RUG NMP BDM KET GRA ELY KLN GYM SCA HGT SKI GMB SKG STA HFD WRX BNG LLJ CMN MCN BNP EBN HGS TON MAR CTM SOV HHE HRH CCH
  WRH SLO AYR DMF STR MTH PYG KDY AVM ELG KYL MLG WCK BIF GLQ HYM MCV BMO MYB FST CST BFR WIM RMD BMS FPK EAL RMF LEW SUR
  RDH SEV ORP DFD SAC HXX`.split(/\s+/);
