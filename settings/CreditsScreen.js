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
        title="The built-in museum list is partial"
        message="An AI model wrote its records and checked them against the sources below. No museum has confirmed its record."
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
