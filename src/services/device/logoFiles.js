// Logos, as PNG files in the document folder. Kits keep only the file name, since iOS moves that folder.
import { Directory, File, Paths } from 'expo-file-system';

const folder = () => new Directory(Paths.document, 'logos');

export const logoFiles = {
  list: async () =>
    folder().exists
      ? folder()
          .list()
          .map((file) => file.name)
      : [],

  async write(name, base64) {
    folder().create({ idempotent: true });
    new File(folder(), name).write(base64, { encoding: 'base64' });
  },

  /** The PNG in base64, or null if the file is missing. */
  async read(name) {
    const file = new File(folder(), name);
    return file.exists ? file.base64() : null;
  },

  remove: async (name) => new File(folder(), name).delete(),
};
