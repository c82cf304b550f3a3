import { StationDirectory } from '@train-times/core/stations/station-directory';
import { stationTable } from '@train-times/data/stations';

/** The station table that the app works from. */
export class Stations {
  directory = new StationDirectory(stationTable);
}
