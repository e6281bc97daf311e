interface ChatPreviewProps {
  title: string;
  summary: string;
  imageUrl: string | undefined;
}

/** What chat and mail apps show for a pasted link. */
export const ChatPreview = ({ title, summary, imageUrl }: ChatPreviewProps) => (
  <>
    <meta property="og:type" content="website" />
    <meta property="og:title" content={title} />
    <meta property="og:description" content={summary} />
    <meta property="og:image" content={imageUrl} />
    <meta name="twitter:card" content="summary_large_image" />
  </>
);
