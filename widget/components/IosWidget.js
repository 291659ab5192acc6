import { HStack, Image, Link, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  accessibilityLabel,
  background,
  containerBackground,
  cornerRadius,
  fixedSize,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';

/**
 * Renders a result of `createIosWidgetProps`. Babel replaces this function with its source text,
 * which the widget extension evaluates with only the `@expo/ui` exports in scope. It therefore
 * cannot use hooks, module-level values or syntax that needs a Babel helper, such as spread.
 */
export function IosWidget(props, environment) {
  'widget';
  const { rows, palette } = props;
  // A tinted Home Screen draws every fill in one color, which would hide the symbol on a tile.
  const isTinted = ['accented', 'vibrant'].includes(environment.widgetRenderingMode);
  // iOS 16 has neither content margins nor `containerBackground`.
  const legacyBackground = environment.widgetContentMargins ? 'clear' : palette.background;

  function renderText(
    text,
    { size = 11, weight = 'regular', color, isFixed = false, minScale = 1 },
  ) {
    if (!text) return null;
    return (
      <Text
        modifiers={[
          font({ size, weight }),
          foregroundStyle(color),
          lineLimit(1),
          minimumScaleFactor(minScale),
          fixedSize({ horizontal: isFixed, vertical: false }),
        ]}
      >
        {text}
      </Text>
    );
  }

  function renderSymbol(name, size, color) {
    return (
      <Image systemName={name} size={size} color={color} modifiers={[accessibilityHidden()]} />
    );
  }

  function renderRow(row) {
    const { tile, subtitle, coverage } = row;
    const tileModifiers = [
      frame({ width: 30, height: 30 }),
      background(isTinted ? 'clear' : tile.background),
      cornerRadius(8),
    ];
    return (
      <Link
        key={row.url}
        destination={row.url}
        modifiers={[accessibilityLabel(row.accessibilityLabel)]}
      >
        <HStack spacing={8} modifiers={[frame({ maxHeight: Infinity })]}>
          <ZStack modifiers={tileModifiers}>
            {renderSymbol(tile.symbol, 14, tile.foreground)}
          </ZStack>
          <VStack spacing={1}>
            <HStack spacing={0}>
              {renderText(row.name, { size: 13, weight: 'semibold', color: palette.text })}
              <Spacer minLength={8} />
              {renderText(row.distance, { color: palette.secondary, isFixed: true })}
            </HStack>
            <HStack spacing={3}>
              {subtitle.dotColor && renderSymbol('circle.fill', 6, subtitle.dotColor)}
              {renderText(subtitle.text, { color: subtitle.color, minScale: 0.8 })}
              <Spacer minLength={2} />
              {coverage && renderSymbol(coverage.symbol, 10, coverage.color)}
              {renderText(coverage?.label, {
                weight: 'semibold',
                color: coverage?.color,
                isFixed: true,
              })}
            </HStack>
          </VStack>
        </HStack>
      </Link>
    );
  }

  function renderList() {
    return (
      <VStack spacing={0}>
        <HStack spacing={4} modifiers={[padding({ bottom: 2 })]}>
          {renderSymbol('location.fill', 9, palette.accent)}
          {renderText(props.title, { weight: 'semibold', color: palette.secondary })}
          <Spacer minLength={8} />
          {renderText(props.message, { color: palette.accent, isFixed: true })}
        </HStack>
        {rows.map(renderRow)}
      </VStack>
    );
  }

  function renderEmptyState() {
    return (
      <VStack spacing={6}>
        {renderSymbol('location.fill', 24, palette.accent)}
        {renderText(props.title, { size: 16, weight: 'semibold', color: palette.text })}
        {renderText(props.message, { size: 13, color: palette.secondary })}
      </VStack>
    );
  }

  return (
    <ZStack
      modifiers={[
        padding({ top: 12, bottom: 8, leading: 14, trailing: 14 }),
        frame({ maxWidth: Infinity, maxHeight: Infinity }),
        background(legacyBackground),
        containerBackground(palette.background, 'widget'),
      ].concat(props.url ? [widgetURL(props.url)] : [])}
    >
      {rows.length > 0 ? renderList() : renderEmptyState()}
    </ZStack>
  );
}
