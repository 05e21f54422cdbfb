export const ads = {
  label: 'Advertisement',
  title: 'Ads',
  none: { title: 'No ads', message: 'This version of the app has no ads.' },
  offer: {
    title: 'Turn off ads for 24 hours',
    message: 'Watch one short video. It’s free.',
    watch: 'Watch video',
    loading: 'Loading video…',
  },
  adFree: {
    title: 'Ads are off',
    hoursLeft: '{{hours}} h left',
    minutesLeft: '{{minutes}} min left',
    hoursAndMinutesLeft: '{{hours}} h {{minutes}} min left',
  },
  outcome: {
    completed: 'Thank you. Ads are off for 24 hours.',
    dismissed: 'Watch the video to the end to turn ads off.',
    refused: 'No video is available now. Try again later.',
    timeout: 'The video took too long. Try again later.',
    offline: 'Connect to the internet to watch the video.',
  },
};
