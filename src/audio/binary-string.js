// Bytes are binary strings (one character a byte), because atob and btoa are the only native base64
// codecs in Hermes. Integers are unsigned and big-endian.

export function encodeUint8 (value) {
  return String.fromCharCode(value)
}

export function encodeUint16 (value) {
  return String.fromCharCode(value >>> 8, value & 0xff)
}

export function encodeUint32 (value) {
  return String.fromCharCode(value >>> 24, (value >>> 16) & 0xff, (value >>> 8) & 0xff, value & 0xff)
}

export function decodeUint16 (data, offset) {
  return (data.charCodeAt(offset) << 8) | data.charCodeAt(offset + 1)
}

export function decodeUint32 (data, offset) {
  return decodeUint16(data, offset) * 0x10000 + decodeUint16(data, offset + 2)
}
