import { useIsFocused } from '@react-navigation/native';
import { Image } from 'expo-image';
import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '@/components/common/PillButton';
import { RowCard } from '@/components/common/RowCard';
import { Section } from '@/components/common/Section';
import { useStores } from '@/context/AppContext';
import { PORTRAIT_ASPECT } from '@/drawing/puppetPictures';
import type { RoomView } from '@/hooks/room/useRoom';
import { colors, radii, space } from '@/styles/theme';
import { OwnPuppetSheet } from './OwnPuppetSheet';

export function RoleList({
  view: { room, art, me, ending, attempt },
}: {
  view: RoomView;
}): ReactElement {
  const { claimRole } = useStores().room.getState();
  const isLobbyOpen = useIsFocused() && !ending;
  const [isChoosingPuppet, setIsChoosingPuppet] = useState(false);
  const myRole = room.roles.find(({ id }) => id === me?.roleId);

  function claim(roleId: string | null, ownPuppetId?: string): void {
    setIsChoosingPuppet(false);
    void attempt.run(() => claimRole(roleId, ownPuppetId));
  }

  return (
    <Section title="Roles" hint={myRole ? undefined : 'Tap a free role to play it, or just watch.'}>
      {room.roles.map((role) => {
        const player = room.members.find(({ roleId }) => roleId === role.id);
        const isMine = role === myRole;
        const portraitUri = art.puppets.get(role.puppetId ?? '')?.portraitUri;
        return (
          <Fragment key={role.id}>
            <RowCard
              name={role.name}
              detail={player ? `Played by ${isMine ? 'you' : player.nickname}` : 'Free'}
              leading={
                <Image source={portraitUri} cachePolicy="none" alt="" style={styles.portrait} />
              }
              isSelected={isMine}
              isDisabled={player && !isMine}
              onPress={() => isMine || claim(role.id)}
            />
            {isMine && (
              <View style={styles.actions}>
                <PillButton
                  label="Use my puppet"
                  kind="secondary"
                  onPress={() => setIsChoosingPuppet(true)}
                  style={styles.action}
                />
                <PillButton
                  label="Just watch"
                  kind="secondary"
                  onPress={() => claim(null)}
                  style={styles.action}
                />
              </View>
            )}
          </Fragment>
        );
      })}
      {myRole && isChoosingPuppet && isLobbyOpen && (
        <OwnPuppetSheet
          chosenId={myRole.puppetId ?? ''}
          onChoose={(puppetId) => claim(myRole.id, puppetId)}
          onClose={() => setIsChoosingPuppet(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  portrait: {
    height: 64,
    aspectRatio: PORTRAIT_ASPECT,
    marginVertical: -space.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.accentSoft,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
});
