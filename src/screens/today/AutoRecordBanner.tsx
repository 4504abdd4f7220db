const AutoRecordBanner = () => null;

export default AutoRecordBanner;
