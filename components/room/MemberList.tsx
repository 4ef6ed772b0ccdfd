import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Icon } from '@/components/common/Icon';
import { RoundButton } from '@/components/common/RoundButton';
import { RowCard } from '@/components/common/RowCard';
import { Section } from '@/components/common/Section';
import type { RoomView } from '@/hooks/room/useRoom';
import { MAX_MEMBERS } from '@/protocol/limits';
import type { RoomMember } from '@/protocol/rooms';

const STATUSES = {
  Disconnected: { icon: 'wifi-off', tone: 'danger' },
  Loading: { icon: 'progress-download', tone: 'accentInk' },
  Ready: { icon: 'account-check-outline', tone: 'success' },
} as const;

function statusOf({ connected, ready }: RoomMember): keyof typeof STATUSES {
  if (!connected) return 'Disconnected';
  return ready ? 'Ready' : 'Loading';
}

export function MemberList({
  view: { visit, room, me, isHost, ending, attempt },
}: {
  view: RoomView;
}): ReactElement {
  const [unwanted, setUnwanted] = useState<RoomMember | null>(null);

  function remove({ memberId }: RoomMember): void {
    setUnwanted(null);
    void attempt.run(() => visit.request('room:remove', { memberId }));
  }

  return (
    <Section title={`People · ${room.members.length} of ${MAX_MEMBERS}`}>
      {room.members.map((member) => {
        const status = statusOf(member);
        const { icon, tone } = STATUSES[status];
        const part = room.roles.find(({ id }) => id === member.roleId)?.name ?? 'Watching';
        return (
          <RowCard
            key={member.memberId}
            name={member === me ? `${member.nickname} (you)` : member.nickname}
            detail={[status, member.memberId === room.hostId && 'Host', part]
              .filter(Boolean)
              .join(' · ')}
            leading={<Icon name={icon} tone={tone} size={26} />}
            trailing={
              isHost &&
              member !== me && (
                <RoundButton
                  icon="account-remove-outline"
                  label={`Remove ${member.nickname}`}
                  onPress={() => setUnwanted(member)}
                />
              )
            }
          />
        );
      })}
      {unwanted && !ending && (
        <ConfirmDialog
          title={`Remove ${unwanted.nickname}?`}
          message="They cannot come back into this room."
          confirmLabel="Remove"
          isDestructive
          onConfirm={() => remove(unwanted)}
          onCancel={() => setUnwanted(null)}
        />
      )}
    </Section>
  );
}
