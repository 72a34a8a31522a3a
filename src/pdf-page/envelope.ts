import { fromBER, OctetString, type BaseBlock } from "asn1js";

import { isSignedEnvelope } from "@/domain/file-type";

// The library's own limits are below those of a 20 MB file, whose size bounds the work anyway.
const PARSE_OPTIONS = {
  maxNodes: Number.MAX_SAFE_INTEGER,
  maxContentLength: Number.MAX_SAFE_INTEGER,
  parseEmbedded: false,
  copyInput: false,
};

/** In RFC 5652: content, SignedData, encapContentInfo, eContent. */
const CONTENT_PATH = [1, 0, 2, 1];

const getChildren = (block: BaseBlock | undefined): BaseBlock[] =>
  block?.idBlock.isConstructed ? ((block.valueBlock as { value?: BaseBlock[] }).value ?? []) : [];

function getPieces(block: BaseBlock | undefined): ArrayBuffer[] {
  const isPiece = block instanceof OctetString && !block.idBlock.isConstructed;
  return isPiece ? [block.getValue()] : getChildren(block).flatMap(getPieces);
}

/** The PDF inside a signed file, which each signer may wrap again and cut into pieces. */
export async function unwrapEnvelopes(file: ArrayBuffer): Promise<ArrayBuffer> {
  if (!isSignedEnvelope(new Uint8Array(file))) return file;
  const content = CONTENT_PATH.reduce<BaseBlock | undefined>(
    (block, index) => getChildren(block)[index],
    fromBER(file, PARSE_OPTIONS).result,
  );
  const pieces = getPieces(content);
  // pdf.js can still find a PDF that lies in one piece in a damaged envelope.
  if (pieces.length === 0) return file;
  return unwrapEnvelopes(await new Blob(pieces).arrayBuffer());
}
