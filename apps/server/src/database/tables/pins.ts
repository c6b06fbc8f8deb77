interface PinsTable {
  id: string;
  ownerId: string;
  campusId: string;
  label: string;
  lat: number;
  lng: number;
  createdAt: Date;
}

export interface PinTables {
  pins: PinsTable;
}
