import {type LightIdentity, createLightIdentity} from '@domain/light';
import {MODEL_CODES} from '@domain/models';

/** Reserved for testing by the Bluetooth SIG; the maker's identifier goes here. */
const COMPANY_ID = 0xffff;
const MODEL_BYTE_OFFSET = 2;
const SERIAL_BYTE_OFFSET = 3;
const MANUFACTURER_DATA_BYTES = 7;
const SERIAL_DIGIT_COUNT = 8;

/** Returns null unless the data names one of the maker's supported models. */
export function parseManufacturerData(data: Uint8Array): LightIdentity | null {
  if (data.length < MANUFACTURER_DATA_BYTES) {
    return null;
  }
  const view = new DataView(data.buffer, data.byteOffset, data.length);
  // The company identifier is little-endian; the serial is big-endian.
  const companyId = view.getUint16(0, true);
  const model = MODEL_CODES[view.getUint8(MODEL_BYTE_OFFSET) - 1];
  if (companyId !== COMPANY_ID || !model) {
    return null;
  }
  const serial = String(view.getUint32(SERIAL_BYTE_OFFSET));
  return createLightIdentity(model, serial.padStart(SERIAL_DIGIT_COUNT, '0'));
}
