// Keeps the Admin SDK from looking for Google's metadata server. Import it before the SDK.
process.env.METADATA_SERVER_DETECTION = 'none';
