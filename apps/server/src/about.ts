import manifest from '../../../package.json' with { type: 'json' };

export const { name: PRODUCT_NAME, version: PRODUCT_VERSION, description: PRODUCT_DESCRIPTION } = manifest;
