import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { ClassChoiceSchema } from '../../domain/builder/choice';
import { LanguageSchema } from '../../domain/language';
import { deviceReset } from './session';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

const VolumeSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(1));

/** Settings that apply to this device only, and are not synced. */
export const SettingsSchema = v.object({
  welcomed: v.optional(v.boolean(), false),
  /** Makes Welcome confirm the deletion that reset this device. */
  accountDeleted: v.optional(v.boolean(), false),
  /** The last language chosen on this device. A sign-out does not clear it. */
  language: v.nullish(LanguageSchema, null),
  theme: v.optional(v.picklist(THEME_PREFERENCES), 'system'),
  musicVolume: v.optional(VolumeSchema, 0.7),
  voiceVolume: v.optional(VolumeSchema, 1),
  ownMusic: v.optional(v.boolean(), false),
  phoneVoice: v.optional(v.boolean(), false),
  showCaptions: v.optional(v.boolean(), true),
  showCount: v.optional(v.boolean(), true),
  showMirror: v.optional(v.boolean(), false),
  builderChoice: v.nullish(ClassChoiceSchema, null),
});
export type Settings = v.InferOutput<typeof SettingsSchema>;

const initialState = v.parse(SettingsSchema, {});

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (settings, { payload }: PayloadAction<Partial<Settings>>) => ({ ...settings, ...payload }),
  },
  extraReducers: (builder) => builder.addCase(deviceReset, () => initialState),
});

export const { settingsChanged } = settingsSlice.actions;
