import {valibotResolver} from '@hookform/resolvers/valibot';
import {useForm} from 'react-hook-form';
import {gymFormSchema, toGymFormValues} from '../../domain/gymForm';
import type {Gym} from '../../domain/types';

/** Returns the state for a `GymForm`, which starts from `gym` or empty. */
export function useGymForm(gym: Gym | undefined) {
  return useForm({
    resolver: valibotResolver(gymFormSchema),
    defaultValues: toGymFormValues(gym),
  });
}
