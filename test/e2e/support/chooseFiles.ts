import type { AppDriver } from './AppDriver';

/** Presses the button that opens the file picker, and picks `files`, given by name. */
export async function chooseFiles(
  app: AppDriver,
  buttonName: string,
  files: Record<string, string | Buffer>,
): Promise<void> {
  const [fileChooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.press(buttonName)]);
  await fileChooser.setFiles(
    Object.entries(files).map(([name, content]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    })),
  );
}
