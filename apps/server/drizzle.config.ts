import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'postgresql',
  casing: 'snake_case',
  schema: [
    './src/database/schema.ts',
    './src/database/restore-tables.ts',
    './src/database/page-tables.ts',
    './src/database/calendar-tables.ts',
    './src/database/access-views.ts',
    './src/database/table-summaries.ts',
  ],
  out: './migrations',
});
