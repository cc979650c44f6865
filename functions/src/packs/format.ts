const ARRAY_TYPES = {
  Uint8Array,
  Int8Array,
  Uint16Array,
  Int16Array,
  Uint32Array,
  Int32Array,
  Float32Array,
};
type ArrayType = keyof typeof ARRAY_TYPES;
type PackArray = (typeof ARRAY_TYPES)[ArrayType]['prototype'];

/** A small JSON header and typed arrays that are used in place, so that loading parses little. */
export interface Pack {
  meta: unknown;
  arrays: Record<string, PackArray>;
}

interface Header {
  meta: unknown;
  arrays: [name: string, type: ArrayType, length: number][];
}

const LENGTH_BYTES = 4;
const padding = (bytes: number): number => -bytes & 7;

export function encodePack({ meta, arrays }: Pack): Buffer {
  const header: Header = {
    meta,
    arrays: Object.entries(arrays).map(([name, array]) => [
      name,
      array[Symbol.toStringTag],
      array.length,
    ]),
  };
  const json = Buffer.from(JSON.stringify(header));
  const head = Buffer.concat([Buffer.alloc(LENGTH_BYTES), json]);
  head.writeUInt32LE(json.length);
  return Buffer.concat(
    [head, ...Object.values(arrays)].flatMap((part) => [
      new Uint8Array(part.buffer, part.byteOffset, part.byteLength),
      new Uint8Array(padding(part.byteLength)),
    ]),
  );
}

export function decodePack<P extends Pack>(file: Buffer): P {
  // Typed arrays need aligned memory, which Node's pool of small buffers does not promise.
  const bytes = padding(file.byteOffset) === 0 ? file : new Uint8Array(file);
  let offset = LENGTH_BYTES + file.readUInt32LE();
  const header = JSON.parse(file.toString('utf8', LENGTH_BYTES, offset)) as Header;
  const arrays: Pack['arrays'] = {};
  for (const [name, type, length] of header.arrays) {
    offset += padding(offset);
    const buffer = bytes.buffer as ArrayBuffer;
    arrays[name] = new ARRAY_TYPES[type](buffer, bytes.byteOffset + offset, length);
    offset += arrays[name].byteLength;
  }
  return { meta: header.meta, arrays } as P;
}
