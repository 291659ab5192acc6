import Ionicons from '@expo/vector-icons/Ionicons';
import { format } from 'date-fns/format';
import { FlexWidget, TextWidget } from 'react-native-android-widget';
import { categoryColors, colors, radii, spacing, tones } from '../../common/theme.js';
import { CATEGORIES } from '../../museums/rules/categories.js';

// The sizes in dp at which rows of two and of three lines fit with a scale of 1.
const TWO_LINE_SIZE = { width: 330, height: 150 };
const THREE_LINE_SIZE = { width: 280, height: 200 };
const MIN_SCALE = 0.85;
const MAX_SCALE = 1.4;
const TILE_SIZE_DP = 32;

/** The widget is a bitmap of a fixed size, so its text follows that size and not the font scale. */
function getLayout(width, height) {
  const hasThreeLines = height >= THREE_LINE_SIZE.height * MIN_SCALE;
  const baseSize = hasThreeLines ? THREE_LINE_SIZE : TWO_LINE_SIZE;
  const fittedScale = Math.min(width / baseSize.width, height / baseSize.height);
  const scale = Math.min(MAX_SCALE, Math.max(MIN_SCALE, fittedScale));
  // In a narrow two-line row the tile would truncate the closing time.
  const hasTile = hasThreeLines || width >= (baseSize.width + TILE_SIZE_DP) * scale;
  return { scale, hasThreeLines, hasTile };
}

function Label({ text, size, color = colors.secondary, style }) {
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate="END"
      allowFontScaling={false}
      style={{ fontSize: size, color, ...style }}
    />
  );
}

function Glyph({ name, size, color, marginRight = 0 }) {
  const text = String.fromCodePoint(Ionicons.glyphMap[name]);
  return <Label text={text} size={size} color={color} style={{ ...styles.glyph, marginRight }} />;
}

function CategoryTile({ category, scale }) {
  const { foreground, background } = categoryColors[category];
  const size = Math.round(TILE_SIZE_DP * scale);
  return (
    <FlexWidget style={{ ...styles.tile, width: size, height: size, backgroundColor: background }}>
      <Glyph name={CATEGORIES[category].icon} size={16 * scale} color={foreground} />
    </FlexWidget>
  );
}

function CoverageLabel({ coverage, size }) {
  const color = tones[coverage.tone].foreground;
  return (
    <FlexWidget style={styles.inline}>
      <Glyph name={coverage.icon} size={size} color={color} marginRight={3} />
      <Label text={coverage.label} size={size} color={color} style={styles.strong} />
    </FlexWidget>
  );
}

function Subtitle({ subtitle: { text, tone }, size }) {
  const isEmphasized = tone !== 'neutral';
  return (
    <FlexWidget style={styles.flexible}>
      {isEmphasized && (
        <Glyph name="ellipse" size={0.7 * size} color={tones[tone].foreground} marginRight={3} />
      )}
      <Label text={text} size={size} color={isEmphasized ? colors.body : colors.secondary} />
    </FlexWidget>
  );
}

function MuseumRow({ row, layout: { scale, hasThreeLines, hasTile } }) {
  const coverageLabel = <CoverageLabel coverage={row.coverage} size={11 * scale} />;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: row.url }}
      accessibilityLabel={row.accessibilityLabel}
      style={styles.row}
    >
      {hasTile && <CategoryTile category={row.category} scale={scale} />}
      <FlexWidget style={styles.rowText}>
        <FlexWidget style={styles.line}>
          <FlexWidget style={styles.flexible}>
            <Label text={row.name} size={13 * scale} color={colors.text} style={styles.strong} />
          </FlexWidget>
          <Label text={row.distance} size={11 * scale} />
        </FlexWidget>
        <FlexWidget style={styles.line}>
          <Subtitle subtitle={row.subtitle} size={11 * scale} />
          {!hasThreeLines && coverageLabel}
        </FlexWidget>
        {hasThreeLines && coverageLabel}
      </FlexWidget>
    </FlexWidget>
  );
}

function Surface({ url, accessibilityLabel, style, children }) {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: url }}
      accessibilityLabel={accessibilityLabel}
      style={{ ...styles.surface, ...style }}
    >
      {children}
    </FlexWidget>
  );
}

function EmptyState({ model: { url, title, message }, scale }) {
  return (
    <Surface url={url} accessibilityLabel={`${title}. ${message}`} style={styles.emptyState}>
      <Glyph name="navigate" size={26 * scale} color={colors.link} />
      <Label text={title} size={16 * scale} color={colors.text} style={styles.strong} />
      <Label text={message} size={13 * scale} />
    </Surface>
  );
}

/**
 * Renders a widget `model` computed at the `Date` `now` into `width` by `height` dp. Android can
 * defer a refresh for hours, so the header states `now`. The library calls these components as
 * plain functions: they cannot use hooks, fragments or a null result.
 */
export function AndroidWidget({ model, now, width, height }) {
  const layout = getLayout(width, height);
  const { scale } = layout;
  if (model.rows.length === 0) return <EmptyState model={model} scale={scale} />;

  const timestampText = `As of ${format(now, 'MMM d, h:mm a')}`;
  return (
    <Surface
      url={model.url}
      accessibilityLabel={`${model.title}. ${timestampText}`}
      style={height < TWO_LINE_SIZE.height ? styles.compactList : styles.list}
    >
      <FlexWidget style={styles.line}>
        <FlexWidget style={styles.flexible}>
          <Glyph name="navigate" size={11 * scale} color={colors.link} marginRight={spacing.xs} />
          <Label text={model.title} size={11 * scale} style={styles.strong} />
        </FlexWidget>
        <Label text={timestampText} size={11 * scale} />
      </FlexWidget>
      {model.rows.map((row) => (
        <MuseumRow key={row.url} row={row} layout={layout} />
      ))}
    </Surface>
  );
}

// These are LinearLayout parameters, where a weighted child needs a size of 0 to shrink.
const styles = {
  surface: {
    width: 'match_parent',
    height: 'match_parent',
    paddingHorizontal: spacing.card,
    borderRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  list: { paddingTop: spacing.md, paddingBottom: spacing.sm, flexGap: 3 },
  compactList: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  emptyState: { alignItems: 'center', justifyContent: 'center', flexGap: spacing.xs },
  row: { flex: 1, width: 'match_parent', height: 0, flexDirection: 'row', alignItems: 'center' },
  rowText: { flex: 1, width: 0 },
  line: { width: 'match_parent', flexDirection: 'row', alignItems: 'center' },
  inline: { flexDirection: 'row', alignItems: 'center' },
  flexible: {
    flex: 1,
    width: 0,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: spacing.sm,
  },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: spacing.sm,
    borderRadius: radii.badge,
  },
  glyph: { fontFamily: 'Ionicons' },
  strong: { fontWeight: '600' },
};
