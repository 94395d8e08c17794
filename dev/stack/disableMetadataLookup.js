// Without this, Google's auth library probes the cloud metadata server even for an emulator.
process.env.METADATA_SERVER_DETECTION = 'none';
