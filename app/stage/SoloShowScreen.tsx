import type { ReactElement } from 'react';
import { Banner } from '@/components/common/Banner';
import { PillButton } from '@/components/common/PillButton';
import { Theatre } from '@/components/stage/Theatre';
import { useSoloShow } from '@/hooks/stage/useSoloShow';
import type { ScreenProps } from '@/types/navigation';

export function SoloShowScreen({ route, navigation }: ScreenProps<'SoloShow'>): ReactElement {
  const { show, failure, playAgain } = useSoloShow(route.params.scriptId, route.params.roleId);
  const ending = (
    <>
      <PillButton label="Play again" icon="replay" kind="secondary" onPress={playAgain} />
      <PillButton label="Done" onPress={() => navigation.popTo('Tabs', { screen: 'Stage' })} />
    </>
  );
  return (
    <Theatre show={show} ending={ending} onLeave={navigation.goBack}>
      {failure && (
        <Banner message={failure} action={{ label: 'Back', onPress: navigation.goBack }} />
      )}
    </Theatre>
  );
}
