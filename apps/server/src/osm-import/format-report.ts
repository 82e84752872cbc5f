import type { ImportReport } from './import-osm';

export function formatImportReport(report: ImportReport): string {
  return [
    `Read ${report.featureCount} features.`,
    `Venues: ${report.createdCount} created, ${report.updatedCount} updated, ${report.unchangedCount} unchanged.`,
    `Opening hours stored as unknown because of unsupported syntax: ${report.unsupportedHoursCount}.`,
    ...[...report.skippedCounts].map(([reason, count]) => `Skipped ${count}: ${reason}.`),
  ].join('\n');
}
