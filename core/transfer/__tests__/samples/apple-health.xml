<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE HealthData [
<!-- HealthKit Export Version: 14 -->
<!ELEMENT HealthData (ExportDate,Me,(Record|Workout)*)>
<!ATTLIST Record
  type          CDATA #REQUIRED
>
]>
<HealthData locale="en_GB">
 <ExportDate value="2026-11-20 09:00:00 +0100"/>
 <Record type="HKQuantityTypeIdentifierStepCount" sourceName="Zoë’s iPhone" device="&lt;&lt;HKDevice: 0x28>, name:iPhone>" unit="count" startDate="2026-11-02 09:00:00 +0100" endDate="2026-11-02 09:05:00 +0100" value="300"/>
 <Record type="HKCategoryTypeIdentifierSleepAnalysis" sourceName="iPhone" startDate="2026-11-01 22:00:00 +0100" endDate="2026-11-02 08:00:00 +0100" value="HKCategoryValueSleepAnalysisInBed"/>
 <Record type="HKCategoryTypeIdentifierSleepAnalysis" sourceName="Watch" startDate="2026-11-01 23:00:00 +0100" endDate="2026-11-01 23:50:00 +0100" value="HKCategoryValueSleepAnalysisAsleepDeep"/>
 <Record type="HKCategoryTypeIdentifierSleepAnalysis" sourceName="Watch" startDate="2026-11-01 23:50:00 +0100" endDate="2026-11-02 03:00:00 +0100" value="HKCategoryValueSleepAnalysisAsleepCore"/>
 <Record type="HKCategoryTypeIdentifierSleepAnalysis" sourceName="Watch" startDate="2026-11-02 03:00:00 +0100" endDate="2026-11-02 04:00:00 +0100" value="HKCategoryValueSleepAnalysisAwake"/>
 <Record type="HKCategoryTypeIdentifierSleepAnalysis" sourceName="Watch" startDate="2026-11-02 04:00:00 +0100" endDate="2026-11-02 06:30:00 +0100" value="HKCategoryValueSleepAnalysisAsleepREM"/>
 <Record type="HKCategoryTypeIdentifierSleepAnalysis" sourceName="Ring" startDate="2026-11-02 04:00:00 +0100" endDate="2026-11-02 06:00:00 +0100" value="HKCategoryValueSleepAnalysisAsleepUnspecified"/>
 <Record type="HKCategoryTypeIdentifierMenstrualFlow" sourceName="Health" startDate="2026-11-03 00:00:00 +0100" endDate="2026-11-04 23:59:59 +0100" value="HKCategoryValueVaginalBleedingHeavy">
  <MetadataEntry key="HKMenstrualCycleStart" value="1"/>
 </Record>
 <Record type="HKCategoryTypeIdentifierMenstrualFlow" sourceName="Health" startDate="2026-11-05 12:00:00 +0100" endDate="2026-11-05 12:00:00 +0100" value="HKCategoryValueMenstrualFlowNone"/>
 <Record type="HKCategoryTypeIdentifierIntermenstrualBleeding" sourceName="Health" startDate="2026-11-15 12:00:00 +0100" endDate="2026-11-15 12:00:00 +0100" value="HKCategoryValueNotApplicable"/>
 <Record type="HKCategoryTypeIdentifierHotFlashes" sourceName="Health" startDate="2026-11-05 00:10:00 +0100" endDate="2026-11-05 00:10:00 +0100" value="HKCategoryValueSeveritySevere"/>
 <Record type="HKCategoryTypeIdentifierNightSweats" sourceName="Health" startDate="2026-11-05 12:00:00 +0100" endDate="2026-11-05 12:00:00 +0100" value="HKCategoryValueSeverityUnspecified"/>
 <Record type="HKCategoryTypeIdentifierHeadache" sourceName="Health" startDate="2026-11-05 12:00:00 +0100" endDate="2026-11-05 12:00:00 +0100" value="HKCategoryValueSeverityNotPresent"/>
 <Workout workoutActivityType="HKWorkoutActivityTypeWalking" startDate="2026-11-06 12:00:00 +0100" endDate="2026-11-06 12:30:00 +0100"/>
</HealthData>
