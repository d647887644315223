import { createAction } from '@reduxjs/toolkit'

/** `{ recordingId, joinedStatus }`. joinedStatus is the status that an unfinished row gets once its audio is read. */
export const joinRequested = createAction('join/joinRequested')
/** `{ recordingId, failure }`. failure is null, or `{ code, missingBytes }` when the recording stays unjoined. */
export const joinSettled = createAction('join/joinSettled')
