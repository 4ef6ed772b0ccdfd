import { useMemo } from 'react';
import { titleOf } from '@/domain/script/display';
import { directionOf } from '@/domain/stage/sceneFlow';
import { scenesInOrder } from '@/protocol/snapshot';
import type { Show } from '@/types/stage';
import { useRoom, type RoomView } from './useRoom';

export function useRoomShow(): RoomView & { show: Show } {
  const view = useRoom();
  const { visit, room, art, me, isHost, ending, attempt } = view;
  const scenes = useMemo(() => scenesInOrder(visit.script), [visit]);
  const scene = scenes.find(({ id }) => id === room.currentSceneId) ?? scenes[0];
  const direction = directionOf(
    scenes,
    scene.id,
    (place) => view.isReconnecting || attempt.run(() => visit.request('room:scene', place)),
  );

  return {
    ...view,
    show: {
      title: titleOf(visit.script),
      cast: room.roles.map(({ id, name, puppetId }) => ({
        roleId: id,
        name,
        parts: art.puppets.get(puppetId ?? '')?.parts,
      })),
      myRoleId: ending ? null : (me?.roleId ?? null),
      scene: { ...scene, backdrop: art.backdrops.get(scene.id) ?? null },
      isOver: room.isCurtainDown,
      direction: isHost ? direction : null,
      company: visit,
    },
  };
}
