import { createId } from "@roomrose/core/space/createId";
import { Directory, File, Paths } from "expo-file-system";
import { createFileName } from "./createFileName";
import type { FileStore } from "./fileStore";

function getDirectory(): Directory {
  const directory = new Directory(Paths.document, "space-files");
  directory.create({ idempotent: true });
  return directory;
}

function getFile(fileName: string): File {
  return new File(getDirectory(), fileName);
}

export const expoFileStore: FileStore = {
  async saveFile(bytes, extension) {
    const fileName = await createFileName(bytes, extension);
    if (!getFile(fileName).exists) {
      // An interrupted write must not leave partial content under the final name.
      const temporaryFile = getFile(`${createId()}.tmp`);
      temporaryFile.create();
      temporaryFile.write(bytes);
      temporaryFile.rename(fileName);
    }
    return fileName;
  },
  async readFile(fileName) {
    return getFile(fileName).bytes();
  },
  async getFileUri(fileName) {
    const file = getFile(fileName);
    return file.exists ? file.uri : null;
  },
  async getBlob(fileName) {
    const file = getFile(fileName);
    return file.exists ? file : null;
  },
  async listFiles() {
    return getDirectory()
      .list()
      .map(({ name }) => name);
  },
  async deleteFile(fileName) {
    const file = getFile(fileName);
    if (file.exists) file.delete();
  },
};
