import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { ScreenFrame } from '@/components/common/ScreenFrame';
import { ScrollPage } from '@/components/common/ScrollPage';
import { Section } from '@/components/common/Section';
import { LICENCE_NOTICES, PRIVACY_STATEMENT } from '@/config/notices';

export function PrivacyScreen(): ReactElement {
  return (
    <ScreenFrame title="Privacy and licences">
      <ScrollPage>
        {PRIVACY_STATEMENT.map(({ title, text }) => (
          <Section key={title} title={title}>
            <AppText>{text}</AppText>
          </Section>
        ))}
        <Section title="Licences">
          {LICENCE_NOTICES.map((notice) => (
            <AppText key={notice} variant="detail" tone="quiet">
              {notice}
            </AppText>
          ))}
        </Section>
      </ScrollPage>
    </ScreenFrame>
  );
}
