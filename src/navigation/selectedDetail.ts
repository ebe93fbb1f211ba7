import { createContext, useContext } from 'react';

interface DetailParams {
  itemId?: string;
  documentId?: string;
  shareId?: string;
  vaultId?: string;
}

export const DetailParamsContext = createContext<DetailParams | undefined>(undefined);

/** The id of the item, document, share or vault that is open beside the list, if any. */
export function useSelectedDetailId(): string | undefined {
  const params = useContext(DetailParamsContext);
  return params?.itemId ?? params?.documentId ?? params?.shareId ?? params?.vaultId;
}
