import { useCallback, useState } from 'react';
import { useServices, useStores } from '@/context/AppContext';
import { playableRoles } from '@/domain/script/casting';
import { selectedBackdropPath, titleOf } from '@/domain/script/display';
import { directionOf } from '@/domain/stage/sceneFlow';
import { useLoaded } from '@/hooks/common/useLoaded';
import { useScript } from '@/hooks/scripts/useScript';
import type { Show } from '@/types/stage';

interface SoloShow {
  show: Show;
  /** Why the puppets could not be read. */
  failure: string | undefined;
  playAgain: () => void;
}

export function useSoloShow(scriptId: string, myRoleId: string): SoloShow {
  const { files } = useServices();
  const { puppets, readPuppet } = useStores().puppets.getState();
  const script = useScript(scriptId);
  const [roles] = useState(() => playableRoles(script, puppets));
  const [place, setPlace] = useState({ sceneId: script.scenes[0].id, isCurtainDown: false });
  const scene = script.scenes.find(({ id }) => id === place.sceneId) ?? script.scenes[0];
  const backdropPath = selectedBackdropPath(scene);

  const figures = useLoaded(
    useCallback(() => {
      const puppetIds = new Set(roles.map(({ puppetId }) => puppetId));
      return Promise.all([...puppetIds].map(readPuppet));
    }, [roles, readPuppet]),
  );
  // A backdrop that cannot be read leaves the cloth bare, and the show goes on.
  const backdrop = useLoaded(
    useCallback(
      async () => (backdropPath ? files.read(backdropPath) : null),
      [files, backdropPath],
    ),
  );

  const direction = directionOf(script.scenes, scene.id, setPlace);
  return {
    failure: figures.failure,
    playAgain: direction.onPlayAgain,
    show: {
      title: titleOf(script),
      cast: roles.map(({ id, name, puppetId }) => ({
        roleId: id,
        name,
        parts: figures.value?.find((puppet) => puppet.id === puppetId)?.parts,
      })),
      myRoleId,
      scene: { ...scene, backdrop: backdrop.value ?? null },
      isOver: place.isCurtainDown,
      direction,
    },
  };
}
