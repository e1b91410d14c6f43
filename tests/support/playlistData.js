export function getAudioUrl(title) {
  return `https://media.example.com/${title.toLowerCase()}.mp3`;
}

export function getVideoUrl(title) {
  return `https://media.example.com/${title.toLowerCase()}.mp4`;
}

export function buildTrack(title, position) {
  return {
    title,
    position,
    artist: "DJ Test",
    audioUrl: getAudioUrl(title),
    artworkUrl: null,
    durationSec: 180,
  };
}

export function buildVideo(title, position) {
  return {
    title,
    position,
    videoUrl: getVideoUrl(title),
    thumbnailUrl: "https://media.example.com/thumbnail.jpg",
  };
}
