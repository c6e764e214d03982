import type { Command } from 'commander';
import { readAddressFile } from '../modules/geocoding/import/address-file';
import { importAddresses } from '../modules/geocoding/import/address-import.service';
import { loadBundledLocalities } from '../modules/geocoding/localities';
import { runDatabaseCommand } from './database-command';

export function addAddressCommands(program: Command): void {
  program
    .command('import-addresses')
    .description("add a region's addresses to the geocoder; repeating an import duplicates nothing")
    .argument('<file>', 'an OpenAddresses .csv or an OpenStreetMap .osm.pbf')
    .action((filePath: string) => {
      const records = readAddressFile(filePath);
      return runDatabaseCommand(async (pool, logger) => {
        // Each street takes its country, and a missing city, from the nearest locality.
        await loadBundledLocalities(pool, logger);
        const summary = await importAddresses(pool, records, (readCount) =>
          logger.info('Reading addresses', { readCount }),
        );
        if (summary.skippedCount > 0)
          logger.warn('Skipped invalid addresses', { skippedCount: summary.skippedCount });
        return summary;
      });
    });
}
