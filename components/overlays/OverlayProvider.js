import { useState } from "react";
import { Keyboard } from "react-native";
import { OverlayContext } from "../../lib/contexts/OverlayContext";
import ConfirmDialog from "./ConfirmDialog";
import OptionSheet from "./OptionSheet";
import ToastMessage from "./ToastMessage";
import WindowOverlay from "./WindowOverlay";

function createOverlayActions(setPromptQueue, setToast) {
  let nextId = 0;

  function enqueuePrompt(Component, props) {
    // The keyboard is drawn above every overlay and would cover a sheet.
    Keyboard.dismiss();
    const id = nextId++;
    return new Promise((resolve) => {
      function resolvePrompt(result) {
        setPromptQueue((queue) => queue.filter((prompt) => prompt.id !== id));
        resolve(result);
      }
      setPromptQueue((queue) => [
        ...queue,
        { id, Component, props, resolvePrompt },
      ]);
    });
  }

  return {
    requestConfirmation: (props) => enqueuePrompt(ConfirmDialog, props),
    selectOption: (props) => enqueuePrompt(OptionSheet, props),
    showToast: (props) => setToast({ id: nextId++, props }),
    hideToast: () => setToast(null),
  };
}

/** Hosts the toast, the confirm dialog and the option sheet. Dialogs and sheets are shown one at a time, in order. */
export default function OverlayProvider({ children }) {
  const [promptQueue, setPromptQueue] = useState([]);
  const [toast, setToast] = useState(null);
  const [actions] = useState(() =>
    createOverlayActions(setPromptQueue, setToast),
  );
  const [prompt] = promptQueue;

  return (
    <OverlayContext value={actions}>
      {children}
      {prompt && (
        <WindowOverlay onDismiss={() => prompt.resolvePrompt(null)}>
          <prompt.Component
            key={prompt.id}
            {...prompt.props}
            onResolve={prompt.resolvePrompt}
          />
        </WindowOverlay>
      )}
      {toast && (
        <ToastMessage
          key={toast.id}
          {...toast.props}
          onDismiss={actions.hideToast}
        />
      )}
    </OverlayContext>
  );
}
