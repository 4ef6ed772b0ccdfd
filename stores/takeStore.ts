import { createStore, type StoreApi } from 'zustand/vanilla';
import { newestFirst } from '@/domain/lists';
import type { RecordFault } from '@/repositories/records';
import { listTakes, removeTake, writeFrame, writeTake } from '@/repositories/takeRepository';
import type { Services } from '@/types/services';
import type { Take } from '@/types/take';
import type { SaveStore } from './saveStore';

/** Keeps one more frame, and gives the number kept so far. It rejects when there is no room. */
export type AddFrame = (jpeg: Uint8Array) => Promise<number>;

export interface TakeState {
  /** Newest first. */
  takes: Take[];
  faults: RecordFault[];
  /** Starts a take. It is saved after each frame, so it needs no ending. */
  begin: (title: string) => AddFrame;
  remove: (takeId: string) => void;
}

export type TakeStore = StoreApi<TakeState>;

export async function openTakeStore(services: Services, saves: SaveStore): Promise<TakeStore> {
  const { records, files, createId } = services;
  const { values, faults } = await listTakes(records);

  return createStore<TakeState>((set, get) => {
    const allBut = (takeId: string): Take[] => get().takes.filter(({ id }) => id !== takeId);

    return {
      takes: values.sort(newestFirst),
      faults: faults.map(({ fault }) => fault),

      begin(title) {
        const createdAt = new Date().toISOString();
        let take: Take = { id: createId(), title, createdAt, framePaths: [] };
        return async (jpeg) => {
          const path = await writeFrame(files, take, jpeg);
          take = { ...take, framePaths: [...take.framePaths, path] };
          set({ takes: [take, ...allBut(take.id)] });
          saves.getState().save(take.id, () => writeTake(records, take));
          return take.framePaths.length;
        };
      },

      remove(takeId) {
        set({ takes: allBut(takeId) });
        saves.getState().save(takeId, () => removeTake(services, takeId));
      },
    };
  });
}
