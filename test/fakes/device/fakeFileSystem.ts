/** File contents by URI. */
export const files = new Map<string, Buffer>();

export const Paths = { document: 'file:///document', cache: 'file:///cache' };

class Entry {
  readonly uri: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = segments.map((segment) => (typeof segment === 'string' ? segment : segment.uri)).join('/');
  }

  get name(): string {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }
}

/** The part of expo-file-system's `File` that the app uses. Like the real one, it throws for a missing file. */
export class File extends Entry {
  get exists(): boolean {
    return files.has(this.uri);
  }

  get size(): number {
    return this.read().length;
  }

  create(): void {
    files.set(this.uri, Buffer.alloc(0));
  }

  write(content: string | Uint8Array, { encoding }: { encoding?: 'base64' } = {}): void {
    files.set(this.uri, Buffer.from(content, encoding));
  }

  async bytes(): Promise<Uint8Array> {
    return this.read();
  }

  async base64(): Promise<string> {
    return this.read().toString('base64');
  }

  delete(): void {
    this.read();
    files.delete(this.uri);
  }

  private read(): Buffer {
    const content = files.get(this.uri);
    if (!content) throw new Error(`${this.uri} does not exist.`);
    return content;
  }
}

export class Directory extends Entry {
  get exists(): boolean {
    return [...files.keys()].some((uri) => uri.startsWith(`${this.uri}/`));
  }

  create(): void {}

  delete(): void {
    for (const file of this.list()) file.delete();
  }

  list(): File[] {
    if (!this.exists) throw new Error(`${this.uri} does not exist.`);
    return [...files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
  }
}
