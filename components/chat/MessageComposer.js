import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import * as v from "valibot";
import {
  MAX_MESSAGE_LENGTH,
  messageBodySchema,
} from "../../functions/domain/chat";
import {
  MIN_TOUCH_SIZE,
  RADII,
  SPACING,
  TEXT_VARIANTS,
} from "../../lib/designTokens";
import { usePalette } from "../../lib/hooks/usePalette";
import { useThemedStyles } from "../../lib/hooks/useThemedStyles";
import AppText from "../AppText";
import RoundIconButton from "../RoundIconButton";
import StickyBar from "../StickyBar";

const COUNTER_MIN_LENGTH = 900;

/** Calls `onSend({ clientId, body })` for a valid `draft`. It sets no `maxLength`, which would silently cut pasted text. */
export default function MessageComposer({ draft, onDraftChange, onSend }) {
  const palette = usePalette();
  const styles = useThemedStyles(createStyles);
  // Presses that arrive before the next render share this id, so the outbox keeps one message.
  const [clientId, setClientId] = useState(randomUUID);
  const [refusedDraft, setRefusedDraft] = useState(null);
  const parseResult = v.safeParse(messageBodySchema, draft);
  const hasError =
    !parseResult.success &&
    (draft === refusedDraft || draft.length > MAX_MESSAGE_LENGTH);
  const hasCounter = draft.length >= COUNTER_MIN_LENGTH;

  function handleSendPress() {
    if (!parseResult.success) {
      setRefusedDraft(draft);
      return;
    }
    onSend({ clientId, body: parseResult.output });
    setClientId(randomUUID());
    onDraftChange("");
  }

  return (
    <StickyBar style={styles.bar}>
      {(hasError || hasCounter) && (
        <View style={styles.row}>
          <AppText
            aria-live="polite"
            variant="caption"
            color="error"
            style={styles.errorMessage}
          >
            {hasError && parseResult.issues[0].message}
          </AppText>
          {hasCounter && (
            <AppText
              variant="caption"
              color={hasError ? "error" : "secondaryText"}
            >
              {draft.length}/{MAX_MESSAGE_LENGTH}
            </AppText>
          )}
        </View>
      )}
      <View style={styles.row}>
        <TextInput
          multiline
          aria-label="Message"
          placeholder="Write a message"
          placeholderTextColor={palette.secondaryText}
          keyboardAppearance={palette.colorScheme}
          maxFontSizeMultiplier={2}
          value={draft}
          onChangeText={onDraftChange}
          style={styles.input}
        />
        <RoundIconButton
          icon="send"
          label="Send"
          variant="primary"
          isDisabled={!draft}
          onPress={handleSendPress}
        />
      </View>
    </StickyBar>
  );
}

function createStyles(palette) {
  return StyleSheet.create({
    bar: {
      flexDirection: "column",
      alignItems: "stretch",
      gap: 6,
      paddingHorizontal: SPACING.md,
      paddingVertical: 10,
    },
    row: { flexDirection: "row", alignItems: "flex-end", gap: SPACING.sm },
    errorMessage: { flex: 1 },
    input: {
      ...TEXT_VARIANTS.input,
      flex: 1,
      minHeight: MIN_TOUCH_SIZE,
      maxHeight: 100,
      paddingHorizontal: SPACING.lg,
      paddingTop: 10,
      paddingBottom: 10,
      borderRadius: RADII.panel,
      borderWidth: 1,
      borderColor: palette.inputBorder,
      backgroundColor: palette.control,
      color: palette.text,
    },
  });
}
