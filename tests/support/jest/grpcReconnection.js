// In Node, Firestore connects through gRPC, whose own reconnect backoff reaches 2 minutes and is not reset
// by enableNetwork. A phone has no such layer, so tests limit the delay.
const CHANNEL_OPTIONS = {
  "grpc.initial_reconnect_backoff_ms": 100,
  "grpc.max_reconnect_backoff_ms": 100,
};

const grpcPath = require.resolve("@grpc/grpc-js", {
  paths: [require.resolve("@firebase/firestore")],
});

jest.doMock(grpcPath, () => {
  const grpc = jest.requireActual(grpcPath);

  // The emulator occasionally sends a corrupt length prefix, which gRPC reports as RESOURCE_EXHAUSTED.
  // Firestore waits a minute after that code, and reconnects at once after UNAVAILABLE.
  function onReceiveStatus(status, forwardStatus) {
    const isCorrupt = status.details?.includes("message larger than max");
    forwardStatus(
      isCorrupt ? { ...status, code: grpc.status.UNAVAILABLE } : status,
    );
  }

  function interceptCall(options, createCall) {
    return new grpc.InterceptingCall(createCall(options), {
      start: (metadata, _listener, startCall) =>
        startCall(metadata, { onReceiveStatus }),
    });
  }

  function loadPackageDefinition(definition) {
    const packages = grpc.loadPackageDefinition(definition);
    const { v1 } = packages.google.firestore;
    v1.Firestore = class extends v1.Firestore {
      constructor(address, credentials, options) {
        super(address, credentials, {
          ...options,
          ...CHANNEL_OPTIONS,
          interceptors: [interceptCall],
        });
      }
    };
    return packages;
  }

  return { ...grpc, loadPackageDefinition };
});
