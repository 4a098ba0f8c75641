#!/usr/bin/env node
import { program } from 'commander';

import { version } from '@/package.json';
import { readSettings } from '@/server/settings';

program
  .name('volleyrank')
  .description("Rankings and matches for Korea's amateur volleyball clubs")
  .version(version);

program
  .command('serve')
  .description('serve the API and the web app')
  .action(async () => {
    const { serve } = await import('./serve');
    await serve(readSettings(process.env));
  });

await program.parseAsync();
