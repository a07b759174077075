import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';

export interface TextEntry {
  append(text: string): void;
  close(): void;
}

/** A zip file that holds only compressed data in memory. Several text entries can be open at once. */
export class ZipArchive {
  byteCount = 0;

  private readonly chunks: Uint8Array[] = [];
  private readonly zip = new Zip((error, chunk) => {
    if (error) throw error;
    this.chunks.push(chunk);
    this.byteCount += chunk.length;
  });

  openTextEntry(path: string): TextEntry {
    const entry = new ZipDeflate(path);
    this.zip.add(entry);
    return { append: (text) => entry.push(strToU8(text)), close: () => entry.push(new Uint8Array(), true) };
  }

  addText(path: string, text: string): void {
    const entry = this.openTextEntry(path);
    entry.append(text);
    entry.close();
  }

  /** Stores `bytes`, which are already compressed, as they are. */
  addBytes(path: string, bytes: Uint8Array): void {
    const entry = new ZipPassThrough(path);
    this.zip.add(entry);
    entry.push(bytes, true);
  }

  /** Call it after every text entry is closed. */
  finish(): Uint8Array {
    this.zip.end();
    const bytes = new Uint8Array(this.byteCount);
    let offset = 0;
    for (const chunk of this.chunks) {
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    return bytes;
  }
}
