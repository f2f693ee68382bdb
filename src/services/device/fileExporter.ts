import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileExporter } from '../types';

const getDirectory = () => new Directory(Paths.cache, 'exports');

export const fileExporter: FileExporter = {
  // The file stays: on Android the receiving app may read it after `shareAsync` resolves.
  async exportFile({ name, mimeType, content }) {
    const file = new File(getDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
  deleteExportedFiles() {
    try {
      getDirectory().delete();
    } catch {
      // The directory does not exist before the first export.
    }
  },
};
