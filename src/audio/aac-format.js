// Values of ISO/IEC 14496-3 that the ADTS header and the MP4 sample description share.

export const OBJECT_TYPE_AAC_LC = 2

/** Indexed by samplingFrequencyIndex. */
export const SAMPLE_RATES_HZ = [96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000]

export const MAX_FRAME_BYTES_PER_CHANNEL = 768
