import BillDue from './BillDue';

const BillDueScreen = ({ route: { params } }) => (
  <BillDue billerId={params.billerId} reference={params.reference} />
);

export default BillDueScreen;
