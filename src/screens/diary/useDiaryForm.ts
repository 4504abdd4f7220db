import {valibotResolver} from '@hookform/resolvers/valibot';
import {useEffect, useState} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useStore} from 'react-redux';
import {diaryFormSchema, type DiaryContent} from '../../domain/diaryForm';
import {
  areDiaryValuesEqual,
  toDiaryFormValues,
} from '../../domain/diaryFormValues';
import type {DiaryFormValues} from '../../domain/types';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {selectDiaryDraft} from '../../store/diary/diaryDraftsSlice';
import {selectDiaryEntry} from '../../store/diary/diaryEntriesSlice';
import {openDraftWriter} from '../../store/diary/draftWriter';
import type {RootState} from '../../store/types';

export type DiaryForm = UseFormReturn<DiaryFormValues, unknown, DiaryContent>;
export type DiaryControl = DiaryForm['control'];

/**
 * Returns a form that stores its changes as the draft of `localDate`. Without a
 * draft it follows the day's entry, except while `isClosing`.
 */
export function useDiaryForm(localDate: string, isClosing: boolean): DiaryForm {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const entry = useAppSelector(state => selectDiaryEntry(state, localDate));
  const hasDraft = useAppSelector(
    state => selectDiaryDraft(state, localDate) !== undefined,
  );
  // Read once: selecting the draft would render the editor on each of its writes.
  const [defaultValues] = useState(
    () =>
      selectDiaryDraft(store.getState(), localDate)?.values ??
      toDiaryFormValues(entry),
  );
  const form = useForm({
    defaultValues,
    resolver: valibotResolver(diaryFormSchema),
    // useFormErrors moves the focus.
    shouldFocusError: false,
  });
  const {getValues, reset, subscribe} = form;

  useEffect(() => {
    const writer = dispatch(openDraftWriter(localDate, getValues()));
    const unsubscribe = subscribe({
      formState: {values: true},
      callback: ({values}) => writer.writeValues(values),
    });
    return () => {
      unsubscribe();
      writer.close();
    };
  }, [dispatch, getValues, localDate, subscribe]);

  useEffect(() => {
    const entryValues = toDiaryFormValues(entry);
    if (
      !hasDraft &&
      !isClosing &&
      !areDiaryValuesEqual(getValues(), entryValues)
    ) {
      reset(entryValues);
    }
  }, [entry, getValues, hasDraft, isClosing, reset]);

  return form;
}
