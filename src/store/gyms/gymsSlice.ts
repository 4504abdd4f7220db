import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {applyRecordChanges, type RecordChanges} from '../../domain/records';
import type {Gym} from '../../domain/types';

const initialState: Gym[] = [];

export const gymsSlice = createSlice({
  name: 'gyms',
  initialState,
  reducers: {
    gymsReceived: (_gyms, {payload}: PayloadAction<Gym[]>) => payload,
    gymsChanged: (gyms, {payload}: PayloadAction<RecordChanges<Gym>>) =>
      applyRecordChanges(gyms, payload, gym => gym.createdAt),
  },
  selectors: {
    selectGyms: gyms => gyms,
    selectGymById: (gyms, gymId: string | null | undefined) =>
      gyms.find(gym => gym.id === gymId),
  },
});

export const {gymsReceived, gymsChanged} = gymsSlice.actions;
export const {selectGyms, selectGymById} = gymsSlice.selectors;
