/** The phone's files, by URI. */
export const disk = new Map<string, Buffer>();
const folders = new Set(['file:///documents', 'file:///cache']);

const join = (parts) => parts.map((part) => part.uri ?? part).join('/');
const parentOf = (uri: string) => uri.slice(0, uri.lastIndexOf('/'));

export class Directory {
  uri: string;
  constructor(...parts) {
    this.uri = join(parts);
  }
  get exists() {
    return folders.has(this.uri);
  }
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists ? !idempotent : !intermediates && !folders.has(parentOf(this.uri)))
      throw new Error(`Cannot create ${this.uri}`);
    folders.add(this.uri);
  }
  delete() {
    if (!folders.delete(this.uri)) throw new Error(`No folder at ${this.uri}`);
    for (const uri of disk.keys()) if (uri.startsWith(`${this.uri}/`)) disk.delete(uri);
  }
}

export class File {
  uri: string;
  constructor(...parts) {
    this.uri = join(parts);
  }
  get exists() {
    return disk.has(this.uri);
  }
  delete() {
    if (!disk.delete(this.uri)) throw new Error(`No file at ${this.uri}`);
  }
  async move({ uri }: File) {
    if (!folders.has(parentOf(uri))) throw new Error(`No folder for ${uri}`);
    const content = disk.get(this.uri);
    this.delete();
    disk.set(uri, content);
    this.uri = uri;
  }
}

export const Paths = { document: new Directory('file:///documents'), cache: new Directory('file:///cache') };

/** React Native's FormData takes `{ uri, name, type }` and reads the file itself. This one does so for Node's HTTP. */
class PhoneFormData extends Map {
  get [Symbol.toStringTag]() {
    return 'FormData';
  }
  append(field: string, { uri, name, type }) {
    const content = disk.get(uri);
    if (!content) throw new Error(`No file at ${uri}`);
    this.set(field, { name, type, size: content.length, arrayBuffer: async () => content });
  }
}
Object.defineProperty(globalThis, 'FormData', { value: PhoneFormData, configurable: true, writable: true });
