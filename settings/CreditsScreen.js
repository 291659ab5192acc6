import { Banner } from '../common/components/Banner.js';
import { Icon } from '../common/components/Icon.js';
import { ListGroup } from '../common/components/ListGroup.js';
import { ListRow } from '../common/components/ListRow.js';
import { ScrollScreen } from '../common/components/ScrollScreen.js';
import { useExternalLinks } from '../common/hooks/useExternalLinks.js';
import { colors } from '../common/theme.js';
import { SettingsSection } from './components/SettingsSection.js';
import { CREDIT_SECTIONS } from './rules/credits.js';

const LINK_ICON = <Icon name="open-outline" size={18} color={colors.secondary} />;

export function CreditsScreen() {
  const { openWebsite } = useExternalLinks();
  return (
    <ScrollScreen>
      <Banner
        tone="info"
        icon="information-circle-outline"
        title="Museum facts are model-labelled"
        message="An AI model wrote them and checked most against these sources. No museum has confirmed them, and the list is partial."
      />
      {CREDIT_SECTIONS.map(({ title, footnote, credits }) => (
        <SettingsSection key={title} title={title} footnote={footnote}>
          <ListGroup>
            {credits.map(({ name, description, url }) => (
              <ListRow
                key={url}
                role="link"
                title={name}
                subtitle={description}
                accessory={LINK_ICON}
                onPress={() => openWebsite(url)}
              />
            ))}
          </ListGroup>
        </SettingsSection>
      ))}
    </ScrollScreen>
  );
}
