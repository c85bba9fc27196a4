export interface PageSheetProps {
  title: string;
  url: string;
  onClose: () => void;
  onFail: () => void;
}
