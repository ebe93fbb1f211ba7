import { StyleSheet, View } from 'react-native';

import { Card, CardGroup, InlineIcon, Section, Text } from '../../../components';
import { findEntitlementTemplate } from '../../../domain/items/entitlementTemplates';
import type { FieldKey } from '../../../domain/items/fields';
import { isMinor } from '../../../domain/items/nominees';
import { CLAIM_GUIDES, type ClaimRoute } from '../../../domain/preparedness/claimGuides';
import { getGuideId, isAccidentCover } from '../../../domain/preparedness/claimTasks';
import type { VaultItem } from '../../../domain/vaultContent';
import { spacing } from '../../../theme';
import { FieldValueRow } from '../../Vault/components/FieldValueRow';
import { type DisplayContext, listFieldValues } from '../../Vault/text/displayFields';

/** The recorded fields that help with a claim. */
const CLAIM_FIELD_KEYS: FieldKey[] = [
  'claim_process',
  'identifier',
  'branch',
  'original_location',
  'contact_name',
  'contact_phone',
  'helpline',
  'claims_administrator',
  'operation_mode',
  'assigned_to',
  'lender',
  'loan_insurance',
  'bundled_insurance',
  'executor',
];

interface GuideSectionProps {
  item: VaultItem;
  context: DisplayContext;
}

export function ContactSection({ item, context }: GuideSectionProps) {
  const { t } = context;
  const { subtype, claim_process = '' } = item.payload;
  const template = findEntitlementTemplate(subtype);
  const schemeText = template && t(`categories.templates.${template.id}.claimProcess`);
  const values = listFieldValues(item, context).filter(({ field }) =>
    CLAIM_FIELD_KEYS.includes(field.key),
  );
  return (
    <Section title={t('claims.contactTitle')}>
      <CardGroup>
        <View style={styles.paragraphs}>
          <Text>{t(`claims.guides.${getGuideId(item)}.contact`)}</Text>
          {/* A record made from a template starts with the same text. */}
          {schemeText && !claim_process.includes(schemeText) ? <Text>{schemeText}</Text> : null}
        </View>
        {values.map(value => (
          <FieldValueRow key={value.key} value={value} deadline={undefined} />
        ))}
      </CardGroup>
    </Section>
  );
}

export function PapersSection({
  item,
  context: { t, today },
  claimRoute,
}: GuideSectionProps & { claimRoute: ClaimRoute }) {
  const hasMinorNominee = item.payload.nominees.some(nominee => isMinor(nominee, today));
  const paperIds = [
    ...CLAIM_GUIDES[getGuideId(item)].papers,
    isAccidentCover(item) && ('accident_reports' as const),
    claimRoute === 'nominee' && hasMinorNominee && ('minor' as const),
    claimRoute === 'no_nominee' && ('heir_proof' as const),
  ].filter(id => id !== false);

  return (
    <Section title={t('claims.papersTitle')}>
      <Card>
        {paperIds.map(id => (
          <View key={id} style={styles.paper}>
            <InlineIcon name="file-document-outline" size={20} color="primary" />
            <Text style={styles.paperText}>{t(`claims.papers.${id}`)}</Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: spacing.sm, padding: 14 },
  paper: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  paperText: { flex: 1 },
});
