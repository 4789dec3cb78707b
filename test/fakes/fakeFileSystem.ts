type Content = string | Uint8Array;
type Location = string | { uri: string };

/** The state of this fake of expo-file-system. Tests reset it with `resetDisk`. */
export const disk = {
  files: new Map<string, Content>(),
  isFull: false,
  /** What the system pickers return; null cancels them. */
  pickedUri: null as string | null,
};

export function resetDisk(): void {
  Object.assign(disk, { files: new Map(), isFull: false, pickedUri: null });
}

function joinUri(locations: Location[]): string {
  const uri = locations.map((location) => (typeof location === 'string' ? location : location.uri)).join('/');
  if (!uri.includes('://')) throw new Error(`URI is not absolute: ${uri}`);
  return uri;
}

export class File {
  readonly uri: string;

  constructor(...locations: Location[]) {
    this.uri = joinUri(locations);
  }

  static async pickFileAsync() {
    return disk.pickedUri
      ? { canceled: false, result: new File(disk.pickedUri) }
      : { canceled: true, result: null };
  }

  get exists(): boolean {
    return disk.files.has(this.uri);
  }

  get size(): number {
    return this.read().length;
  }

  write(content: Content): void {
    if (disk.isFull) throw new Error('write failed: ENOSPC (No space left on device)');
    disk.files.set(this.uri, content);
  }

  delete(): void {
    this.read();
    disk.files.delete(this.uri);
  }

  async text(): Promise<Content> {
    return this.read();
  }

  async bytes(): Promise<Content> {
    return this.read();
  }

  async copy(destination: File, { overwrite = false } = {}): Promise<void> {
    if (destination.exists && !overwrite) throw new Error(`Destination already exists: ${destination.uri}`);
    destination.write(this.read());
  }

  async move(destination: File): Promise<void> {
    await this.copy(destination);
    this.delete();
  }

  private read(): Content {
    const content = disk.files.get(this.uri);
    if (content === undefined) throw new Error(`File does not exist: ${this.uri}`);
    return content;
  }
}

export class Directory {
  readonly uri: string;
  readonly exists = true;

  constructor(...locations: Location[]) {
    this.uri = joinUri(locations);
  }

  static async pickDirectoryAsync(): Promise<Directory> {
    if (disk.pickedUri) return new Directory(disk.pickedUri);
    throw Object.assign(new Error('The file picker was cancelled by the user'), {
      code: 'ERR_PICKER_CANCELLED',
    });
  }

  create(): void {
    // Directories are implicit in the files' URIs.
  }

  createFile(name: string): File {
    const file = new File(this, name);
    disk.files.set(file.uri, '');
    return file;
  }

  delete(): void {
    [...disk.files.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .forEach((uri) => disk.files.delete(uri));
  }
}

export const Paths = { cache: new Directory('file:///cache') };
