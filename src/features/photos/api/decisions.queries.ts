import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { showToast } from '@/components/ui/toast';
import { haptics } from '@/lib/haptics';
import { useServices } from '@/services/context';

import { addFavorite, removeFavorite } from './favorites.api';
import { hide, unhide, type ThingToHide } from './hidden.api';
import { dropMarks, markForDeletion, updateMarks } from './marks.api';
import type { Photo } from '../engine/photo';

export function useToggleFavorite({
  mayJoinWidget,
}: {
  mayJoinWidget: boolean;
}): (photo: Photo) => void {
  const { db, clock } = useServices();
  return useMutation({
    onMutate: haptics.tap,
    mutationFn: ({ assetId, isFavorite }: Photo) =>
      db.write((tx) =>
        isFavorite
          ? removeFavorite(tx, assetId)
          : addFavorite(tx, assetId, { at: clock.now(), mayJoinWidget }),
      ),
    meta: { writes: ['favorites'], failure: 'Couldn’t change that favorite.' },
  }).mutate;
}

export function useToggleMark(): (photo: Photo) => void {
  const { db, clock } = useServices();
  return useMutation({
    mutationFn: ({ assetId, isMarked }: Photo) =>
      db.write((tx) =>
        isMarked ? dropMarks(tx, [assetId]) : markForDeletion(tx, [assetId], clock.now()),
      ),
    onSuccess(_, { isMarked }) {
      showToast(
        'success',
        isMarked ? 'Taken out of Review.' : 'Waiting in Review. Nothing is deleted yet.',
      );
    },
    meta: { writes: ['marks'], failure: 'Couldn’t change that mark.' },
  }).mutate;
}

export function useRestorePhotos(): UseMutationResult<void, Error, string[]> {
  const { db } = useServices();
  return useMutation({
    onMutate: haptics.tap,
    mutationFn: (assetIds: string[]) =>
      db.write((tx) => updateMarks(tx, assetIds, { state: 'restored' })),
    meta: { writes: ['marks'], failure: 'Couldn’t restore.' },
  });
}

export function useUnhide(): (id: number) => void {
  const services = useServices();
  return useMutation({
    mutationFn: (id: number) => unhide(services, id),
    meta: { writes: ['photos'], failure: 'Couldn’t show that again.' },
  }).mutate;
}

export function useHide(): (thing: ThingToHide) => void {
  const services = useServices();
  const undo = useUnhide();
  return useMutation({
    mutationFn: (thing: ThingToHide) => hide(services, thing),
    onSuccess(id) {
      showToast('success', 'Hidden from Home, Drift and the widget.', {
        label: 'Undo',
        onPress: () => undo(id),
      });
    },
    meta: { writes: ['photos'], failure: 'Couldn’t hide that.' },
  }).mutate;
}
