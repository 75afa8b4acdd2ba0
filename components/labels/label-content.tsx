import { memo, type ReactNode } from "react";
import { StyleSheet, Text, View, type TextStyle } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { useOrganisation } from "@/hooks/use-identity";
import type { Asset } from "@/libs/api/types";
import { getLabelDesign, LINE_HEIGHT_RATIO, TAG_LINE_COUNT } from "@/libs/labels/label-design";
import type { LabelLayout } from "@/libs/labels/layouts";
import { scaleRectangle } from "@/libs/labels/page-geometry";
import { createQrSymbol } from "@/libs/labels/qr-codes";
import { FONTS } from "@/libs/theme";
import { PAPER_COLORS } from "./paper-colors";

interface LabelContentProps {
  asset: Asset;
  layout: LabelLayout;
  /** Screen points per millimetre. */
  scale: number;
}

/** What the PDF prints on one label. Its parent has the label's size. */
export const LabelContent = memo(function LabelContent({
  asset,
  layout,
  scale,
}: LabelContentProps): ReactNode {
  const organisation = useOrganisation();
  const { textBox, isTextCentred, nameLineCount, detailFontSize } = getLabelDesign(layout);
  const { errorCorrectionLevel, rectangle } = createQrSymbol(layout, asset.tagCode);

  function renderText(
    text: string,
    fontFamily: string,
    fontSize: number,
    lineCount: number,
  ): ReactNode {
    const style: TextStyle = {
      color: PAPER_COLORS.ink,
      fontFamily,
      fontSize: fontSize * scale,
      lineHeight: fontSize * scale * LINE_HEIGHT_RATIO,
      textAlign: isTextCentred ? "center" : "auto",
    };
    return (
      <Text allowFontScaling={false} numberOfLines={lineCount} style={style}>
        {text}
      </Text>
    );
  }

  return (
    <>
      <View style={[styles.box, scaleRectangle(rectangle, scale)]}>
        <QRCode value={asset.tagCode} ecl={errorCorrectionLevel} size={rectangle.width * scale} />
      </View>
      <View style={[styles.box, scaleRectangle(textBox, scale)]}>
        {renderText(asset.name, FONTS.bold, layout.nameFontSize, nameLineCount)}
        {renderText(asset.tagCode, FONTS.bold, detailFontSize, TAG_LINE_COUNT)}
        {renderText(organisation.name, FONTS.regular, detailFontSize, 1)}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  box: { position: "absolute", justifyContent: "center" },
});
