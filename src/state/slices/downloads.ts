import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { IdSchema } from '../../domain/values';
import { deviceReset } from './session';

/** The media ids that each downloaded exercise keeps on the device. */
export const DownloadsSchema = v.object({ exercises: v.record(IdSchema, v.array(IdSchema)) });

const initialState: v.InferOutput<typeof DownloadsSchema> = { exercises: {} };

export const downloadsSlice = createSlice({
  name: 'downloads',
  initialState,
  reducers: {},
  extraReducers: (builder) => builder.addCase(deviceReset, () => initialState),
});
