import { useState, type ReactElement } from 'react';
import { RowCard } from '@/components/common/RowCard';
import { Section } from '@/components/common/Section';
import { StoredPicture } from '@/components/common/StoredPicture';
import { CASTING_PROBLEMS, castingOf } from '@/domain/script/casting';
import { MAX_ROLES } from '@/domain/script/schema';
import type { RoleDraft } from '@/hooks/scripts/useScriptEditor';
import type { PuppetSummary } from '@/types/puppet';
import type { Role } from '@/types/script';
import { AddButton } from './AddButton';
import { RolePicker, type RoleActions } from './RolePicker';

interface RoleSectionProps extends RoleActions {
  roles: Role[];
  puppets: PuppetSummary[];
}

export function RoleSection({ roles, puppets, ...actions }: RoleSectionProps): ReactElement {
  const [draft, setDraft] = useState<RoleDraft | null>(null);

  return (
    <Section title="Roles" hint="Each role is played by one of your finished puppets.">
      {roles.map((role) => {
        const { status, puppet } = castingOf(role, puppets);
        return (
          <RowCard
            key={role.id}
            name={role.name}
            detail={status === 'ready' ? `Played by ${puppet.name}` : CASTING_PROBLEMS[status]}
            detailTone={status === 'ready' ? 'quiet' : 'danger'}
            leading={
              <StoredPicture
                path={puppet?.thumbnailPath ?? null}
                icon="account-question-outline"
                isTile
              />
            }
            onPress={() => setDraft(role)}
          />
        );
      })}
      <AddButton
        noun="role"
        count={roles.length}
        limit={MAX_ROLES}
        onPress={() => setDraft({ name: '', puppetId: '' })}
      />
      {draft && (
        <RolePicker
          draft={draft}
          puppets={puppets.filter(({ stage }) => stage === 'complete')}
          onClose={() => setDraft(null)}
          {...actions}
        />
      )}
    </Section>
  );
}
