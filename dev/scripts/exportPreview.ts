import { copyPreviewAssets, PREVIEW_DIRECTORY } from './preview';
import { runCommand, runScript } from './processes';

runScript(async () => {
  copyPreviewAssets();
  await runCommand(['expo', 'export', '--platform', 'web', '--no-minify', '--max-workers', '2'], {
    cwd: PREVIEW_DIRECTORY,
  });
});
