import { handleExportCsvPage } from './export-csv-page';

export const reportHandlers = { exportCsvPage: handleExportCsvPage };
