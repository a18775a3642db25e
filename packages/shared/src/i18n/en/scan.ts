export const scan = {
  link: {
    movesTag: 'This tag is on {{from}}, which was removed from service. It will be moved to {{to}}.',
    replacesTag: '{{tagNo}} already has the tag {{uid}}. That tag will no longer open it.',
  },
} as const;
